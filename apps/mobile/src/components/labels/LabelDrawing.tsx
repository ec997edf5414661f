import { useMemo, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';
import { parse, SvgAst, TSpan, type Svg, type SvgProps, type XmlAST } from 'react-native-svg';

const CHARACTERS: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

/** From Arabic to Myanmar, and Khmer: letters whose shape depends on their neighbours. */
const JOINING = /[\u0600-\u109f\u1780-\u17ff]/;

/** The library's parser leaves entities as they are, and would nest the text in a span that lacks our props. */
function Span({ children: [text], ...span }: { children: [string] }): ReactElement {
  return <TSpan {...span}>{text.replace(/&[#\w]+;/g, (entity) => CHARACTERS[entity] ?? entity)}</TSpan>;
}

function adaptToAndroid({ props, parent, children: [text] }: XmlAST): void {
  // A phone tries only the first family of a list, and Android has only the last.
  if (typeof props.fontFamily === 'string') props.fontFamily = props.fontFamily.split(', ').pop();
  // It draws letter by letter, unjoined, unless it is given a width to set the text in.
  if (typeof text === 'string' && JOINING.test(text)) props.inlineSize = parent?.props.width;
}

function adapt(node: XmlAST): XmlAST {
  if (node.tag === 'tspan') node.Tag = Span as XmlAST['Tag'];
  if (Platform.OS === 'android') adaptToAndroid(node);
  for (const child of node.children) if (typeof child !== 'string') adapt(child);
  return node;
}

interface Props extends Pick<SvgProps, 'width' | 'height'> {
  svg: string;
  ref?: Ref<Svg>;
}

/** Draws a label's SVG as a browser would. */
export function LabelDrawing({ svg, ...view }: Props): ReactElement {
  const ast = useMemo(() => parse(svg, adapt), [svg]);
  return <SvgAst ast={ast} override={view} />;
}
