import { BRAND_MARK_URL } from '../styles/brandMarkUrl';

export function BrandMark({ size }: { size: number }) {
  return <img src={BRAND_MARK_URL} alt="" width={size} height={size} />;
}
