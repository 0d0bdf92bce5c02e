import { gunzipSync } from 'node:zlib';

import type { SetUpload } from '@solemap/core';
import type { Transport } from '@solemap/kiosk/server/transport';
import { expect } from 'vitest';

import { createRandom } from '../../../dev/sets/random';
import type { KioskActor } from '../actors';
import type { TestRequest } from '../client';
import type { TestServer } from '../test-server';
import { Member, type Setup } from './member';

/** Any two are either equal or clearly different. */
const BODY_MASSES_KG = [63, 63, 71, 79, 79, 79, 87, 95];

const FAULTS = [
    'outage',
    'outage of 8 days',
    'outage during a set',
    'lost request',
    'lost response',
    'crash',
    'reboot offline with a fast clock',
    'reboot offline with a slow clock',
    'reboot offline with a reset clock',
    'upload with an estimated time',
    'rescan online',
    'rescan offline',
    'scan offline',
    'takeover online',
    'takeover offline',
    'takeover during a set',
    'load change offline',
    'mode change offline',
    'unlink online',
    'unlink offline',
    'long rest offline',
    'phone in a locker',
    "stranger's set on a forgotten link",
    'app opened with a forgotten link',
] as const;

/** What happened on a platform. It comes from the simulation, and never from the server. */
export interface TrueSet extends Setup {
    lifter: Member;
    time: string;
    /** Is undefined if the kiosk detected no set. */
    uploadId: string | undefined;
    /** The lifter had scanned this kiosk, so the set must reach them. */
    isLinked: boolean;
    /** The kiosk was online, or had lost only its network while the lifter's app was open. */
    isCertain: boolean;
    /** Whoever left a link open at this kiosk, with the reason why the set may count for them. */
    exemption?: { member: Member; reason: 'first 10 minutes' | 'same weight' };
}

/** What the racks of a simulated gym share. */
export const createGym = async (server: TestServer, seed: number) => {
    const members = await Promise.all(
        BODY_MASSES_KG.map(
            async (massKg) => new Member(server.clock, await server.signUp(), massKg),
        ),
    );

    const { drawUniform } = createRandom(seed);
    const drawBoolean = (probability: number) => drawUniform(0, 1) < probability;
    const faultCounts = Object.fromEntries(FAULTS.map((fault) => [fault, 0]));
    const countFault = (fault: (typeof FAULTS)[number]) => void faultCounts[fault]++;
    /** From every receipt that the server sent, including the lost ones. */
    const uploadsBySetId = new Map<string, Pick<SetUpload, 'uploadId' | 'isTimeEstimated'>>();

    const loseRandomly = (fault: 'lost request' | 'lost response') => {
        if (!drawBoolean(0.03)) return;
        countFault(fault);
        throw new Error('Connection reset');
    };

    const sendUpload = async (client: KioskActor, request: TestRequest) => {
        loseRandomly('lost request');
        const response = await client.send(request);
        const { uploadId, isTimeEstimated } = JSON.parse(
            String(gunzipSync(request.body as Buffer)),
        );
        if (isTimeEstimated) countFault('upload with an estimated time');
        const { setId } = response.body;
        if (setId) uploadsBySetId.set(setId, { uploadId, isTimeEstimated });
        loseRandomly('lost response');
        return response;
    };

    /** Injects each request, which is faster than a socket. */
    const createLossyTransport = (client: KioskActor): Transport => ({
        openSocket: () => expect.unreachable('A simulated kiosk opens no socket'),
        sendRequest: async (path, { method = 'GET', headers, body }) => {
            // A health report has no effect on any set.
            if (path === '/kiosk/health') return new Response(null, { status: 204 });
            const request = { method, path, headers, body };
            const { status, bytes } = await (path === '/kiosk/sets'
                ? sendUpload(client, request)
                : client.send(request));
            return new Response(String(bytes) || null, { status });
        },
    });

    return {
        clock: server.clock,
        members,
        /** The members who are at no rack. */
        absentMembers: new Set(members),
        trueSets: [] as TrueSet[],
        uploadsBySetId,
        faultCounts,
        countFault,
        createLossyTransport,
        drawUniform,
        drawBoolean,
        drawItem: <Item>(items: readonly Item[]) => items[Math.floor(drawUniform(0, items.length))],
    };
};
export type Gym = Awaited<ReturnType<typeof createGym>>;
