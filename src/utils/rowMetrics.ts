type RowLayout = { index: number; offset: number; length: number };

export type RowMetrics = {
  setRowHeight(index: number, height: number): void;
  getRowLayout(index: number): RowLayout;
};

/** The positions of a list's rows. A row that has not been measured has `defaultHeight`. */
export function createRowMetrics(defaultHeight: number): RowMetrics {
  const heightsByIndex = new Map<number, number>();
  return {
    setRowHeight: (index, height) => void heightsByIndex.set(index, height),
    getRowLayout(index) {
      let offset = index * defaultHeight;
      heightsByIndex.forEach((height, measuredIndex) => {
        if (measuredIndex < index) offset += height - defaultHeight;
      });
      return { index, offset, length: heightsByIndex.get(index) ?? defaultHeight };
    },
  };
}
