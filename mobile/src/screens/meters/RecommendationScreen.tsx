import { Screen } from '../../components/Screen';

export function RecommendationScreen() {
  return <Screen title="Recommendation">{null}</Screen>;
}
