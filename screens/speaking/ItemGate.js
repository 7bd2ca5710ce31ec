import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';

/** For a chunk of one item whose `children(item)` draw their own Screen. */
const ItemGate = ({ title, query, children }) => {
  const item = query.data?.[0];
  if (item) return children(item);
  return (
    <Screen header={<Header title={title} />}>
      <ContentGate query={query} />
    </Screen>
  );
};

export default ItemGate;
