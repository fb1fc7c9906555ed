import { createBrowserRouter, Navigate, Outlet, type RouteObject } from 'react-router';
import { LoadingState } from '../components/EmptyState';
import { AccountLayout } from './account/AccountLayout';
import { ForgotPasswordPage } from './account/ForgotPasswordPage';
import { SetPasswordPage } from './account/SetPasswordPage';
import { SignOutPage } from './account/SignOutPage';
import { DocumentsPage } from './documents/DocumentsPage';
import { ExportPage } from './export/ExportPage';
import { MaintenancePage } from './maintenance/MaintenancePage';
import { ProjectLayout } from './projects/ProjectLayout';
import { ProjectsPage } from './projects/ProjectsPage';
import { RecordsLayout } from './records/RecordsLayout';
import { ShareLinksPage } from './sharing/ShareLinksPage';
import { CrashPage, NotFoundPage } from './shell/errorPages';
import { OfficeLayout } from './shell/OfficeLayout';
import { SyncLogPage } from './syncLog/SyncLogPage';
import { MembersPage } from './team/MembersPage';
import { TeamPage } from './team/TeamPage';

const projectRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="map" replace /> },
  {
    Component: RecordsLayout,
    ErrorBoundary: CrashPage,
    children: [
      // These two are lazy because the map and chart libraries are large.
      {
        path: 'map/*',
        lazy: async () => ({ Component: (await import('./editor/MapPage')).MapPage }),
      },
      {
        path: 'meters/*',
        lazy: async () => ({ Component: (await import('./meters/MetersPage')).MetersPage }),
      },
      { path: 'maintenance', Component: MaintenancePage },
      { path: 'sync-log', Component: SyncLogPage },
    ],
  },
  { path: 'documents', Component: DocumentsPage },
  { path: 'export', Component: ExportPage },
  { path: 'share-links', Component: ShareLinksPage },
  { path: 'members', Component: MembersPage },
];

const routes: RouteObject[] = [
  {
    element: (
      <AccountLayout>
        <Outlet />
      </AccountLayout>
    ),
    children: [
      { path: 'forgot-password', Component: ForgotPasswordPage },
      { path: 'set-password', Component: SetPasswordPage },
    ],
  },
  { path: 'sign-out', Component: SignOutPage },
  {
    Component: OfficeLayout,
    children: [
      { index: true, element: <Navigate to="projects" replace /> },
      { path: 'projects', Component: ProjectsPage },
      { path: 'projects/:projectId', Component: ProjectLayout, children: projectRoutes },
      { path: 'team', Component: TeamPage },
      { path: '*', Component: NotFoundPage },
    ],
  },
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      hydrateFallbackElement: <LoadingState label="Loading Swardline…" />,
      children: routes,
    },
  ],
  { basename: '/office' },
);
