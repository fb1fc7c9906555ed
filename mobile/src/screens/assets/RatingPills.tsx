import { getRatings, type AssetAttributes } from '@swardline/core';
import { StatusPill } from '../../components/StatusPill';

export function RatingPills({ attributes }: { attributes: AssetAttributes }) {
  return getRatings(attributes).map((rating) => <StatusPill key={rating.label} {...rating} />);
}
