import { projectSchema } from '../../entities';
import { projectListSchema, type ExportFormat, type ProjectInput } from '../schemas/projects';
import { memberListSchema } from '../schemas/users';
import { expectFile, expectJson, expectNoContent, type SendRequest } from '../transport';

export function createProjectEndpoints(send: SendRequest) {
  return {
    listProjects: () =>
      send({ method: 'GET', path: '/projects', parse: expectJson(projectListSchema) }).then(
        ({ projects }) => projects,
      ),

    createProject: (body: ProjectInput) =>
      send({ method: 'POST', path: '/projects', body, parse: expectJson(projectSchema) }),

    updateProject: (projectId: string, body: ProjectInput) =>
      send({
        method: 'PUT',
        path: `/projects/${projectId}`,
        body,
        parse: expectJson(projectSchema),
      }),

    listMembers: (projectId: string) =>
      send({
        method: 'GET',
        path: `/projects/${projectId}/members`,
        parse: expectJson(memberListSchema),
      }).then(({ members }) => members),

    addMember: (projectId: string, userId: string) =>
      send({
        method: 'PUT',
        path: `/projects/${projectId}/members/${userId}`,
        parse: expectNoContent,
      }),

    removeMember: (projectId: string, userId: string) =>
      send({
        method: 'DELETE',
        path: `/projects/${projectId}/members/${userId}`,
        parse: expectNoContent,
      }),

    downloadExport: (projectId: string, format: ExportFormat) =>
      send({
        method: 'GET',
        path: `/projects/${projectId}/export`,
        query: { format },
        transfer: 'download',
        parse: expectFile,
      }),
  };
}
