import { Notice } from '../../components/Notice';

export function NarrowStripNotice() {
  return (
    <Notice
      tone="warning"
      message="Too narrow for GPS to measure well. Use Tap for a better figure."
    />
  );
}
