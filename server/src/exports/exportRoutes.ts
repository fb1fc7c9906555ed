import { canExportProject, exportQuerySchema, TaskQueue } from '@swardline/core';
import contentDisposition from 'content-disposition';
import type { RoutePlugin } from '../context';
import { idParamsSchema } from '../http/schemas';
import { MEDIA_ROUTE_OPTIONS } from '../media/sendMediaFile';
import { authorizeProject } from '../projects/authorization';
import { readProjectData } from './projectData';
import { createShapefileZip } from './shapefile/createShapefileZip';
import { createSpreadsheet } from './spreadsheet/createSpreadsheet';

const FILE_FORMATS = {
  shapefile: { extension: 'zip', mimeType: 'application/zip', createFile: createShapefileZip },
  xlsx: {
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    createFile: createSpreadsheet,
  },
};

const UNSAFE_FILE_NAME_CHARACTERS = /[\p{Cc}\\/:*?"<>|]/gu;

export const exportRoutes: RoutePlugin = async (app, { db, clock }) => {
  const exportQueue = new TaskQueue();

  app.get(
    '/projects/:id/export',
    {
      ...MEDIA_ROUTE_OPTIONS,
      schema: {
        summary: 'Download a project as a Shapefile zip or a spreadsheet',
        params: idParamsSchema,
        querystring: exportQuerySchema,
      },
    },
    async ({ user, params, query }, reply) => {
      const project = await authorizeProject(db, user, params.id, canExportProject);
      const { extension, mimeType, createFile } = FILE_FORMATS[query.format];
      // An export holds its project in memory, so exports run one at a time.
      const file = await exportQueue.runTask(async () =>
        createFile(await readProjectData(db, project), clock.now()),
      );
      const fileName = `${project.name.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}.${extension}`;
      await reply
        .type(mimeType)
        .header('content-disposition', contentDisposition(fileName))
        .send(file);
    },
  );
};
