import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { isActiveHen } from '@/lib/hens/flock';
import type { Hen } from '@/lib/hens/hen';
import { capitalizeText } from '@/lib/text/text-format';

export function HenStatusBadge({ hen }: { hen: Hen }): ReactElement {
  return <Badge label={capitalizeText(hen.status)} isTinted={isActiveHen(hen)} />;
}
