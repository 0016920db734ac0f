import { PageHeading, useAnnouncement } from '../../ui';

/** The steps share one route, so a screen reader is told of each new one. */
export function StepHeading({ title, message }: { title: string; message: string }) {
  useAnnouncement(title);
  return <PageHeading title={title}>{message}</PageHeading>;
}
