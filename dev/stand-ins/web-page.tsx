import type { WebPageProps } from '@runut/mobile/services/device/web-page';

export const FramedWebPage = ({ url, title }: WebPageProps) => (
  <iframe src={url} title={title} style={{ flex: 1 }} />
);
