import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../testing';

describe('/openapi.json', () => {
    const startServer = setUpServer('in-memory');
    const fetchDocument = async () =>
        (await (await startServer()).anonymous.get('/openapi.json')).body;

    it('gives each operation a tag and a unique operationId', async () => {
        const { paths } = await fetchDocument();
        const operations = Object.values(paths).flatMap(Object.values);

        expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(
            operations.length,
        );
        expect(paths['/sets/{id}/frames'].get).toMatchObject({
            operationId: 'getSetsByIdFrames',
            tags: ['sets'],
        });
    });

    it('refers to shared shapes by name, and defines each name', async () => {
        const document = await fetchDocument();

        expect(document.paths['/me'].get.responses[200].content['application/json'].schema).toEqual(
            { $ref: '#/components/schemas/User' },
        );
        for (const [, reference] of JSON.stringify(document).matchAll(/"\$ref":"(.*?)"/g)) {
            expect({ '#': document }).toHaveProperty(reference.split('/'));
        }
    });

    it('lists the optional query parameters with their types', async () => {
        expect((await fetchDocument()).paths['/sets'].get.parameters).toMatchObject([
            { name: 'limit', required: false, schema: { type: 'integer', default: 5 } },
            { name: 'exercise', required: false, schema: { enum: ['squat', 'deadlift'] } },
        ]);
    });
});
