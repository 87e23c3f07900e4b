import type { ReactElement } from 'react';

import type { Notice } from '@/domain/notice';
import { Banner } from '@/ui/feedback/banner';
import { DeferredMount } from '@/ui/layout/deferred-mount';

export function NoticeList({ notices }: { notices: Notice[] }): ReactElement {
  return (
    <DeferredMount>
      {notices.map((notice) => (
        <Banner key={notice.title} {...notice} />
      ))}
    </DeferredMount>
  );
}
