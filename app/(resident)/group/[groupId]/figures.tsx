import type { ReactElement } from 'react';
import { WithGroup } from '@/components/groups/WithGroup';
import { FiguresPage } from '@/components/municipality/FiguresPage';

export default function FiguresScreen(): ReactElement {
  return <WithGroup needs="postAsGroup">{(group) => <FiguresPage group={group} />}</WithGroup>;
}
