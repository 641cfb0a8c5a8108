import { create } from 'zustand';
import type { TabName } from '../navigation/tabs';

export type BadgeName = TabName | 'Notices';

/** The counts on the bell and the tabs. Listeners outside the start-up code fill them in. */
export const useBadgeCounts = create<Partial<Record<BadgeName, number>>>(() => ({}));
