import type { Category } from '@goreto/core';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export const CATEGORY_STYLES: Record<Category, { icon: IconName; tone: Tone }> = {
  trek: { icon: 'trail-sign', tone: 'green' },
  hotel: { icon: 'bed', tone: 'blue' },
  homestay: { icon: 'home', tone: 'orange' },
  tour: { icon: 'map', tone: 'purple' },
  activity: { icon: 'bicycle', tone: 'red' },
};
