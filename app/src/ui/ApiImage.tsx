import type { Endpoint, FileDownload, InputOf } from '@flipwright/core/api/endpoint';
import { fromByteArray } from 'base64-js';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageResizeMode, type StyleProp, type ViewStyle } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { Icon } from './Icon';
import { Loading } from './states';
import { Text } from './Text';
import { makeStyles, radius } from './theme';

interface ApiImageProps<E extends Endpoint> {
  endpoint: E;
  input: InputOf<E>;
  label: string;
  /** Gives the frame its size. */
  style: StyleProp<ViewStyle>;
  resizeMode?: ImageResizeMode;
}

/** A photo that the API gives only with a token, which an image's own request cannot carry on the web. */
export function ApiImage<E extends Endpoint>({
  endpoint,
  input,
  label,
  style,
  resizeMode = 'cover',
}: ApiImageProps<E>): ReactNode {
  const styles = useStyles();
  const { data, error } = useApiQuery(endpoint, input, { staleTime: Infinity });
  const file = data as FileDownload | undefined;
  const source = useMemo(() => file && { uri: `data:${file.contentType};base64,${fromByteArray(file.bytes)}` }, [file]);
  return (
    <View style={[styles.frame, style]}>
      {source ? (
        <Image source={source} aria-label={label} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      ) : error ? (
        <>
          <Icon shape={ImageOff} tone="inkMuted" />
          <Text variant="note">Not loaded</Text>
        </>
      ) : (
        <Loading />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
}));
