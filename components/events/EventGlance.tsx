import type { ReactElement } from 'react';
import { HelpWanted } from '@/components/shifts/HelpWanted';
import { Row } from '@/components/ui/Row';
import type { EventPost } from '@/domain/events/eventPost';
import { useAttendance } from '@/hooks/events/useAttendance';
import { AnswerButton } from './AnswerButton';
import { EventFacts } from './EventFacts';
import { EventStatus } from './EventStatus';

/** What a card in the feed shows of an event. */
export function EventGlance({ post }: { post: EventPost }): ReactElement {
  const attending = useAttendance(post);
  return (
    <>
      <EventFacts of={attending} series={post.series} />
      <HelpWanted post={post} now={attending.now} />
      <Row spread wrap>
        <EventStatus of={attending} />
        <AnswerButton post={post} of={attending} />
      </Row>
    </>
  );
}
