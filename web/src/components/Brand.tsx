import { BRAND_MARK_URL } from '../styles/brandMarkUrl';
import styles from './Brand.module.css';

export function Brand() {
  return (
    <p className={styles.brand}>
      <img src={BRAND_MARK_URL} alt="" />
      Swardline
    </p>
  );
}
