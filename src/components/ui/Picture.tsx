import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';

type PictureProps = Pick<ImageProps, 'style' | 'contentFit' | 'testID'> & {
  url: string | undefined;
  /** Rendered when `url` is absent or fails to load. */
  fallback: ReactNode;
};

/** A decorative image, cached on disk so that it stays available offline. */
export function Picture({ url, fallback, ...imageProps }: PictureProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!url || url === failedUrl) return fallback;
  return (
    <Image
      source={url}
      recyclingKey={url}
      cachePolicy="memory-disk"
      accessible={false}
      accessibilityLabel=""
      onError={() => setFailedUrl(url)}
      {...imageProps}
    />
  );
}
