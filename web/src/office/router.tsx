import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { LoadingState } from '../components/EmptyState';
import { AccountLayout } from './account/AccountLayout';
import { ForgotPasswordPage } from './account/ForgotPasswordPage';
import { SetPasswordPage } from './account/SetPasswordPage';
import { SignInPage } from './account/SignInPage';
import { ProjectLayout } from './projects/ProjectLayout';
import { ProjectsPage } from './projects/ProjectsPage';
import { RecordsLayout } from './records/RecordsLayout';
import { CrashPage, NotFoundPage } from './shell/errorPages';
import { OfficeLayout } from './shell/OfficeLayout';

const projectRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="map" replace /> },
  {
    Component: RecordsLayout,
    children: [
      {
        path: 'map/*',
        lazy: { Component: async () => (await import('./editor/MapPage')).MapPage },
      },
      {
        path: 'maintenance',
        lazy: {
          Component: async () => (await import('./maintenance/MaintenancePage')).MaintenancePage,
        },
      },
      {
        path: 'sync-log',
        lazy: { Component: async () => (await import('./syncLog/SyncLogPage')).SyncLogPage },
      },
      {
        path: 'meters/*',
        lazy: { Component: async () => (await import('./meters/MetersPage')).MetersPage },
      },
    ],
  },
  {
    path: 'documents',
    lazy: { Component: async () => (await import('./documents/DocumentsPage')).DocumentsPage },
  },
  {
    path: 'export',
    lazy: { Component: async () => (await import('./export/ExportPage')).ExportPage },
  },
  {
    path: 'share-links',
    lazy: { Component: async () => (await import('./sharing/ShareLinksPage')).ShareLinksPage },
  },
  {
    path: 'members',
    lazy: { Component: async () => (await import('./team/MembersPage')).MembersPage },
  },
];

const routes: RouteObject[] = [
  {
    Component: AccountLayout,
    children: [
      { path: 'sign-in', Component: SignInPage },
      { path: 'forgot-password', Component: ForgotPasswordPage },
      { path: 'set-password', Component: SetPasswordPage },
    ],
  },
  {
    Component: OfficeLayout,
    children: [
      { index: true, element: <Navigate to="projects" replace /> },
      { path: 'projects', Component: ProjectsPage },
      { path: 'projects/:projectId', Component: ProjectLayout, children: projectRoutes },
      { path: 'team', lazy: { Component: async () => (await import('./team/TeamPage')).TeamPage } },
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
