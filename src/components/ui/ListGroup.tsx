import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card that separates its child elements with dividers. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="mx-4 h-px bg-foreground/5" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
