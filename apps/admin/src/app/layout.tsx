'use client';

import type { PropsWithChildren, ReactNode } from 'react';
import type { StaffServices } from '../services';
import { readSettings } from '../settings';
import { StaffSite } from '../StaffSite';

async function loadServices(): Promise<StaffServices> {
  return (await import('../connectFirebase')).connectFirebase(readSettings());
}

export default function RootLayout({ children }: PropsWithChildren): ReactNode {
  return <StaffSite connect={loadServices}>{children}</StaffSite>;
}
