import type { TagRepository } from '@solemap/server/modules/tags/repository';

import type { Tables } from './tables';

export const createTagRepository = (tables: Tables): TagRepository => ({
    listTags: async (userId) =>
        tables.tags.filterRows((tag) => tag.userId === userId && tag.key !== null),
    insertTags: async (rows) => {
        for (const row of rows) tables.tags.set(row.id, row);
    },
    setKey: async (tagId, key) => {
        tables.tags.updateRow(tagId, { key });
    },
    renameTag: async (userId, name, newName) => {
        const rows = tables.tags.filterRows((tag) => tag.userId === userId && tag.name === name);
        for (const { id } of rows) tables.tags.updateRow(id, { name: newName });
    },
    deleteTag: async (userId, name) => {
        tables.tags.deleteRows((tag) => tag.userId === userId && tag.name === name);
    },
});
