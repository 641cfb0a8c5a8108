import type { ReactNode } from 'react';
import { SectionScreen } from '../../navigation/SectionScreen';
import { SECTION_NAMES, type SectionName } from '../../navigation/sections';

interface RouteParams {
  segments?: SectionName[];
}

export function generateStaticParams(): RouteParams[] {
  return SECTION_NAMES.map((name) => ({ segments: name === 'overview' ? [] : [name] }));
}

/** One route exports every section, so that another entry point reuses them all with one line. */
export default async function SectionPage(props: {
  params: Promise<RouteParams>;
}): Promise<ReactNode> {
  const { segments } = await props.params;
  return <SectionScreen name={segments?.[0] ?? 'overview'} />;
}
