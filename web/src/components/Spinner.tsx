import styles from './Spinner.module.css';

export function Spinner({ size }: { size: number }) {
  return <span aria-hidden className={styles.spinner} style={{ fontSize: size }} />;
}
