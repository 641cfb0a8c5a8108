'use client';

import { StaffSite } from '@goreto/admin/src/StaffSite';
import type { StaffServices } from '@goreto/admin/src/services';
import type { PropsWithChildren, ReactNode } from 'react';

async function loadServices(): Promise<StaffServices> {
  return (await import('../connectDevServices')).connectDevServices();
}

export default function DevLayout({ children }: PropsWithChildren): ReactNode {
  return <StaffSite connect={loadServices}>{children}</StaffSite>;
}
