import { formatCount, type Project } from '@swardline/core';
import { IoCreateOutline, IoLeafOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { IconButton } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { StatusPill } from '../../components/StatusPill';
import styles from './CustomerSection.module.css';
import { formatTimeZone } from './timeZones';

interface CustomerSectionProps {
  customerName: string;
  projects: Project[];
  onEdit: (project: Project) => void;
}

export function CustomerSection({ customerName, projects, onEdit }: CustomerSectionProps) {
  return (
    <section aria-label={customerName} className={styles.section}>
      <Row>
        <h2>{customerName}</h2>
        <StatusPill tone="neutral" label={formatCount(projects.length, 'project')} />
      </Row>
      <ul className={styles.grid}>
        {projects.map((project) => (
          <li key={project.id} className={styles.card}>
            <IconTile icon={IoLeafOutline} />
            <div className={styles.text}>
              <Link to={`/projects/${project.id}/map`} className={styles.link}>
                {project.name}
              </Link>
              <small>{project.waterDistrict || 'No water district'}</small>
              <small>
                {formatCount(project.members.length, 'member')} · {formatTimeZone(project.timeZone)}
              </small>
            </div>
            <IconButton
              label={`Edit ${project.name}`}
              icon={IoCreateOutline}
              onClick={() => onEdit(project)}
            />
          </li>
        ))}
      </ul>
    </section>
  );
}
