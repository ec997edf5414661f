import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gap, touch } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';
import { Fill, Row } from './Row';

interface Props extends Pick<PageProps, 'footer' | 'scrolls' | 'children'> {
  title: string;
  /** The name of the button that leaves a screen that covers the tabs. */
  exit?: 'Back' | 'Close' | 'Cancel';
  /** Stands at the end of the title bar. */
  actions?: ReactNode;
}

/** A `Page` inside the navigator, with its title bar. */
export function Screen({ title, exit = 'Back', actions, ...page }: Props): ReactElement {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const header = (
    <Row style={styles.bar}>
      {!isTab && (
        <IconButton
          label={exit}
          icon={exit === 'Back' ? 'chevron-back' : 'close'}
          onPress={() => navigation.goBack()}
        />
      )}
      <Fill style={!isTab && styles.afterExit}>
        <AppText kind={isTab ? 'title' : 'heading'} role="heading" numberOfLines={2}>
          {title}
        </AppText>
      </Fill>
      {actions}
    </Row>
  );
  return <Page {...page} header={header} isAboveTabs={isTab} />;
}

const styles = StyleSheet.create({ bar: { minHeight: touch.least }, afterExit: { marginLeft: gap.hair } });
