import { fromByteArray } from 'base64-js';
import { useMemo } from 'react';
import { Image } from 'react-native';

/** Shows an image from memory, so that no decrypted copy reaches the disk. */
export default function BytesImage({ bytes, contentType, ...imageProps }) {
  const source = useMemo(() => ({ uri: `data:${contentType};base64,${fromByteArray(bytes)}` }), [bytes, contentType]);
  return <Image source={source} {...imageProps} />;
}
