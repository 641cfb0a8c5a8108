import type { Category, InclusionKind, RegionId } from '@goreto/core';
import type { SceneName } from '../photos/scenes';

export interface SampleOffer {
  title: string;
  operatorId: string;
  rupees: number;
  scenes: SceneName[];
  description: string;
}

export interface SampleTrek extends SampleOffer {
  routeId: string;
  extraKinds: InclusionKind[];
}

export interface SampleTownOffer extends SampleOffer {
  category: Category;
  region: RegionId;
  days: number;
  kinds: InclusionKind[];
  meetingPoint: string;
}
