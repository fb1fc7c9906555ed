import type { IconType } from 'react-icons';
import styles from './IconTile.module.css';

export function IconTile({ icon: Icon }: { icon: IconType }) {
  return (
    <span className={styles.tile}>
      <Icon aria-hidden size={24} />
    </span>
  );
}
