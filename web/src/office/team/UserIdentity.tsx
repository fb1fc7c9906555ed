import { getInitials, type User } from '@swardline/core';
import styles from './UserIdentity.module.css';

export function UserIdentity({ user }: { user: User }) {
  return (
    <div className={styles.identity}>
      <span aria-hidden className={styles.avatar}>
        {getInitials(user.displayName)}
      </span>
      <div className={styles.text}>
        <strong title={user.displayName}>{user.displayName}</strong>
        <small title={user.email}>{user.email}</small>
      </div>
    </div>
  );
}
