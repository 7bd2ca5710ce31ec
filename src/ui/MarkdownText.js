import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import TappableWords from './TappableWords';
import { useTheme } from './theme';
import { FONTS } from './typography';

// Without these rules, links, images and code stay plain text and nothing remote is loaded or opened.
const parser = MarkdownIt().disable([
  'link',
  'image',
  'autolink',
  'reference',
  'code',
  'fence',
  'hr',
  'lheading',
]);

const VERDICTS = {
  '✗': { icon: 'close-circle', color: 'error', labelKey: 'common.wrongExample' },
  '✓': { icon: 'checkmark-circle', color: 'success', labelKey: 'common.rightExample' },
};

const getPlainText = (node) =>
  node.type === 'text' ? node.content : node.children.map(getPlainText).join('');

const findListItem = (parents) => parents.find(({ type }) => type === 'list_item');

const findVerdict = (node) => node && VERDICTS[getPlainText(node).charAt(0)];

const VerdictIcon = ({ verdict: { icon, color, labelKey } }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(labelKey)}>
      <Icon name={icon} color={color} />
    </View>
  );
};

const renderBold = (node, children) => (
  <Text key={node.key} style={styles.bold}>
    {children}
  </Text>
);

const renderBlocks = (node, children) => (
  <Column key={node.key} gap={8}>
    {children}
  </Column>
);

const renderContainer = (node, children) => <View key={node.key}>{children}</View>;

const renderCell = (node, children) => (
  <View key={node.key} style={styles.cell}>
    {children}
  </View>
);

const renderText = (node, children, parents) => {
  const hasVerdictIcon = node.index === 0 && findVerdict(findListItem(parents));
  const text = hasVerdictIcon ? node.content.replace(/^[✗✓] /, '') : node.content;
  return <TappableWords key={node.key} text={text} />;
};

const renderLineBreak = () => '\n';

const renderTextGroup = (node, children, parents) => {
  const hasParent = (pattern) => parents.some(({ type }) => pattern.test(type));
  const verdict = findVerdict(findListItem(parents));
  if (hasParent(/^heading/))
    return (
      <AppText key={node.key} role="heading" variant="heading">
        {children}
      </AppText>
    );
  if (hasParent(/^t[hd]$/))
    return (
      <AppText key={node.key} variant={hasParent(/^th$/) ? 'captionBold' : 'caption'}>
        {children}
      </AppText>
    );
  return (
    <AppText key={node.key} color={verdict?.color}>
      {children}
    </AppText>
  );
};

const renderListItem = (node, children, [list]) => {
  const verdict = findVerdict(node);
  return (
    <Row key={node.key} style={styles.listItem}>
      {verdict ? (
        <VerdictIcon verdict={verdict} />
      ) : (
        <AppText color="textSecondary">
          {list.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
        </AppText>
      )}
      <Column isFilling>{children}</Column>
    </Row>
  );
};

const renderChange = (node, children, colors) => (
  <Text
    key={node.key}
    style={[styles.bold, { color: colors.success, backgroundColor: colors.successContainer }]}
  >
    {children}
  </Text>
);

const isQuoted = (parents) => parents.some(({ type }) => type === 'blockquote');

const buildRules = (colors, hasMarkedChanges) => ({
  body: renderBlocks,
  paragraph: renderContainer,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderContainer])),
  textgroup: renderTextGroup,
  text: renderText,
  strong: (node, children, parents) =>
    hasMarkedChanges && isQuoted(parents)
      ? renderChange(node, children, colors)
      : renderBold(node, children),
  // The bundled font has no italic.
  em: renderBold,
  s: (node, children) => (
    <Text key={node.key} style={[styles.struck, { color: colors.error }]}>
      {children}
    </Text>
  ),
  code_inline: (node) => node.content,
  softbreak: renderLineBreak,
  hardbreak: renderLineBreak,
  list_item: renderListItem,
  blockquote: (node, children) => (
    <View key={node.key} style={[styles.example, { backgroundColor: colors.primaryContainer }]}>
      {children}
    </View>
  ),
  table: (node, children) => (
    <View key={node.key} style={[styles.table, { borderColor: colors.border }]}>
      {children}
    </View>
  ),
  thead: (node, children) => (
    <View key={node.key} style={{ backgroundColor: colors.primaryContainer }}>
      {children}
    </View>
  ),
  tr: (node, children) => (
    <View key={node.key} style={[styles.tableRow, { borderColor: colors.border }]}>
      {children}
    </View>
  ),
  th: renderCell,
  td: renderCell,
});

/**
 * Explanations and teacher replies. A quote is an example; a list item that starts with ✗ or ✓ is an
 * error or its correction. With `hasMarkedChanges`, bold text in a quote is a corrected word.
 */
const MarkdownText = ({ markdown, hasMarkedChanges }) => (
  <Markdown markdownit={parser} rules={buildRules(useTheme().colors, hasMarkedChanges)}>
    {markdown}
  </Markdown>
);

const styles = StyleSheet.create({
  bold: { fontFamily: FONTS.bold },
  struck: { textDecorationLine: 'line-through' },
  listItem: { alignItems: 'flex-start', paddingVertical: 1 },
  example: { gap: 8, borderRadius: 14, paddingHorizontal: 12, paddingVertical: 8 },
  table: { borderWidth: 1, borderBottomWidth: 0, borderRadius: 10, overflow: 'hidden' },
  tableRow: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { flex: 1, padding: 6 },
});

export default memo(MarkdownText);
