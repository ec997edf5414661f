import { useMemo, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';
import { parse, SvgAst, type SvgProps, type XmlAST } from 'react-native-svg';
import type Svg from 'react-native-svg';

const CHARACTERS: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

/** From Arabic to Myanmar, and Khmer: letters whose shape depends on their neighbours. */
const JOINING = /[\u0600-\u109f\u1780-\u17ff]/;

/** Makes up for what react-native-svg does differently from a browser. */
function adapt(node: XmlAST): XmlAST {
  const { props, parent } = node;
  node.children = node.children.map((child) => {
    if (typeof child !== 'string') return adapt(child);
    // Android draws letter by letter, unjoined, unless it is given a width to set the text in.
    if (Platform.OS === 'android' && JOINING.test(child)) props.inlineSize = parent?.props.width;
    return child.replace(/&(amp|lt|gt|quot|#39);/g, (entity, name: string) => CHARACTERS[name] ?? entity);
  });
  // A phone tries only the first family of a list, and Android has only the last.
  if (Platform.OS === 'android' && typeof props.fontFamily === 'string') {
    props.fontFamily = props.fontFamily.split(', ').pop();
  }
  return node;
}

interface Props extends Pick<SvgProps, 'width' | 'height'> {
  svg: string;
  ref?: Ref<Svg>;
}

export function LabelDrawing({ svg, ...view }: Props): ReactElement {
  const ast = useMemo(() => parse(svg, adapt), [svg]);
  return <SvgAst ast={ast} override={view} />;
}
