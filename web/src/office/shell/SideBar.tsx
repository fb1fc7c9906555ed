import type { User } from '@swardline/core';
import { useQuery } from '@tanstack/react-query';
import type { IconType } from 'react-icons';
import {
  IoBriefcaseOutline,
  IoConstructOutline,
  IoDocumentTextOutline,
  IoDownloadOutline,
  IoGitCompareOutline,
  IoLinkOutline,
  IoLogOutOutline,
  IoMapOutline,
  IoPeopleOutline,
  IoPersonAddOutline,
  IoWaterOutline,
} from 'react-icons/io5';
import { NavLink, useNavigate, useParams } from 'react-router';
import { Brand } from '../../components/Brand';
import { IconButton } from '../../components/Button';
import { UnitSwitch } from '../../components/UnitSwitch';
import { projectsQuery } from '../projects/projectsQuery';
import { UserIdentity } from '../team/UserIdentity';
import styles from './SideBar.module.css';

interface NavigationItem {
  path: string;
  label: string;
  icon: IconType;
}

const FIRM_ITEMS: NavigationItem[] = [
  { path: 'projects', label: 'Projects', icon: IoBriefcaseOutline },
  { path: 'team', label: 'Team', icon: IoPeopleOutline },
];

const PROJECT_ITEMS: NavigationItem[] = [
  { path: 'map', label: 'Map', icon: IoMapOutline },
  { path: 'meters', label: 'Meters', icon: IoWaterOutline },
  { path: 'maintenance', label: 'Maintenance', icon: IoConstructOutline },
  { path: 'documents', label: 'Documents', icon: IoDocumentTextOutline },
  { path: 'export', label: 'Export', icon: IoDownloadOutline },
  { path: 'share-links', label: 'Share links', icon: IoLinkOutline },
  { path: 'members', label: 'Members', icon: IoPersonAddOutline },
  { path: 'sync-log', label: 'Sync log', icon: IoGitCompareOutline },
];

function NavigationLinks({ basePath, items }: { basePath: string; items: NavigationItem[] }) {
  return items.map(({ path, label, icon: Icon }) => (
    <NavLink key={path} to={basePath + path} end={basePath === '/'} className={styles.link}>
      <Icon aria-hidden size={20} />
      {label}
    </NavLink>
  ));
}

export function SideBar({ manager }: { manager: User }) {
  const navigate = useNavigate();
  const { projectId } = useParams();
  const project = useQuery(projectsQuery).data?.find(({ id }) => id === projectId);

  return (
    <header className={styles.sideBar}>
      <div className={styles.brand}>
        <Brand />
      </div>
      <nav aria-label="Main" className={styles.navigation}>
        <NavigationLinks basePath="/" items={FIRM_ITEMS} />
        {project && (
          <>
            <p className={styles.project}>
              <small>{project.customerName}</small>
              <strong>{project.name}</strong>
            </p>
            <NavigationLinks basePath={`/projects/${project.id}/`} items={PROJECT_ITEMS} />
          </>
        )}
      </nav>
      <div className={styles.footer}>
        <UnitSwitch />
        <div className={styles.account}>
          <UserIdentity user={manager} />
          <IconButton
            label="Sign out"
            icon={IoLogOutOutline}
            onClick={() => navigate('/sign-out')}
          />
        </div>
      </div>
    </header>
  );
}
