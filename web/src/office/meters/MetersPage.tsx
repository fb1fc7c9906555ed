import { Page } from '../../components/Page';

export function MetersPage() {
  return <Page title="Meters">{null}</Page>;
}
