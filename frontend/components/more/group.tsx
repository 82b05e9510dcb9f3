import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/text';

/** A heading over one card of plain rows. */
export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <Heading>{title}</Heading>
      <Card className="mb-2 p-3.5">{children}</Card>
    </>
  );
}
