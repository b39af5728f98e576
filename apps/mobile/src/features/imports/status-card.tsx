import type { ReactElement, ReactNode } from 'react';
import { Card, CardHeading, IconTile, type IconComponent, type Tone } from '../../ui';

interface StatusCardProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

export function StatusCard({ icon, tone, title, message, children }: StatusCardProps): ReactElement {
  return (
    <Card role="status">
      <CardHeading
        variant="headline"
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={message}
      />
      {children}
    </Card>
  );
}
