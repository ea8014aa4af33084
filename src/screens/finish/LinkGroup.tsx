import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ui/ListRow';
import { ShowMore, useBatches } from '../../components/ui/ShowMore';

interface Props {
  leading: ReactNode;
  title: string;
  detail?: string;
  links: { title: string; detail?: string; onPress: () => void }[];
  /** Under the links. */
  children?: ReactNode;
}

/** A row that unfolds into several links. */
export function LinkGroup({ links, children, ...row }: Props): ReactNode {
  const [expanded, setExpanded] = useState(false);
  const { shown, next, showMore } = useBatches(links);
  return (
    <>
      <ListRow
        {...row}
        endIcon={expanded ? 'chevron-up' : 'chevron-down'}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <View style={styles.links}>
          {shown.map((link, index) => (
            <ListRow key={index} {...link} />
          ))}
          {next.length > 0 && <ShowMore count={next.length} onPress={showMore} />}
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ links: { paddingLeft: 36 } });
