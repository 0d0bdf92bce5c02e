import { formatNonce, type KioskNonce } from '@solemap/core';
import type { FunctionComponent } from 'preact';
import { useMemo } from 'preact/hooks';
import { create as createQrCode } from 'qrcode';

import { useFormat } from './format';

const QUIET_ZONE_MODULE_COUNT = 3;

const QrCode: FunctionComponent<{ payload: string }> = ({ payload }) => {
    const { t } = useFormat();
    const { size, pathData } = useMemo(() => {
        const { modules } = createQrCode(payload);
        const squares = Array.from(modules.data, (isDark, index) => {
            const x = QUIET_ZONE_MODULE_COUNT + (index % modules.size);
            const y = QUIET_ZONE_MODULE_COUNT + Math.floor(index / modules.size);
            return isDark ? `M${x} ${y}h1v1h-1z` : '';
        });
        return { size: modules.size + 2 * QUIET_ZONE_MODULE_COUNT, pathData: squares.join('') };
    }, [payload]);
    return (
        <svg
            className="tile"
            role="img"
            aria-label={t('code.label')}
            viewBox={`0 0 ${size} ${size}`}
        >
            <path d={pathData} />
        </svg>
    );
};

export const PairingCode: FunctionComponent<{ nonce: KioskNonce | null }> = ({ nonce }) => {
    const { t } = useFormat();
    return (
        <div className="code">
            {nonce ? (
                <>
                    <QrCode payload={nonce.qrPayload} />
                    <p className="nonce" data-testid="nonce">
                        {formatNonce(nonce.nonce)}
                    </p>
                </>
            ) : (
                <p className="tile">{t('code.missing')}</p>
            )}
        </div>
    );
};
