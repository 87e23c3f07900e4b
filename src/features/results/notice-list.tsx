import type { ReactElement } from 'react';

import type { Notice } from '@/domain/notice';
import { Banner } from '@/ui/feedback/banner';

export function NoticeList({ notices }: { notices: Notice[] }): ReactElement[] {
  return notices.map((notice) => <Banner key={notice.title} {...notice} />);
}
