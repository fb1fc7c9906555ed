import { Notice } from '../../components/Notice';

export function OutdatedNotice() {
  return (
    <Notice
      tone="warning"
      message="Someone changed this while you were editing. If you save, their version goes to the sync log."
    />
  );
}
