import { getBearerToken } from '../../plugins/auth';
import { idParamsSchema, type RoutePlugin } from '../../routing';

export const kioskLiveRoutes: RoutePlugin = async (app, { services }) => {
    app.get('/kiosk/live', { websocket: true }, (socket, request) =>
        services.live.serveKiosk(socket, request.kioskId, getBearerToken(request)),
    );
};

/** The phone authenticates with its first message. */
export const phoneLiveRoutes: RoutePlugin = async (app, { services }) => {
    app.get(
        '/pairings/:id/live',
        { websocket: true, schema: { params: idParamsSchema } },
        (socket, request) => services.live.servePhone(socket, request.params.id),
    );
};
