import { useMemo, useState } from 'react';

import type { Sport } from '@/contracts/api.gen';
import {
  getToolGroups,
  type Tool,
  type ToolGroup,
  type ToolGroupName,
} from '@/domain/drawing/editing/tools';
import type { ShapeSymbol } from '@/domain/drawing/notation';

export interface Tools {
  groups: ToolGroup[];
  /** Undefined while the select tool is active. */
  activeGroup: ToolGroup | undefined;
  tool: Tool;
  /** The symbol last used in `group`. */
  getGroupSymbol: (group: ToolGroup) => ShapeSymbol;
  selectGroup: (name: ToolGroupName | null) => void;
  selectSymbol: (group: ToolGroup, symbol: ShapeSymbol) => void;
}

export function useTools(sport: Sport, initialGroupName: ToolGroupName | null): Tools {
  const groups = useMemo(() => getToolGroups(sport), [sport]);
  const [activeGroupName, selectGroup] = useState(initialGroupName);
  const [symbolsByGroup, setSymbolsByGroup] = useState<Partial<Record<ToolGroupName, ShapeSymbol>>>(
    {},
  );
  const activeGroup = groups.find(({ name }) => name === activeGroupName);
  const getGroupSymbol = ({ name, symbols }: ToolGroup): ShapeSymbol =>
    symbolsByGroup[name] ?? symbols[0];
  return {
    groups,
    activeGroup,
    tool: activeGroup ? getGroupSymbol(activeGroup) : 'select',
    getGroupSymbol,
    selectGroup,
    selectSymbol: ({ name }, symbol) => setSymbolsByGroup({ ...symbolsByGroup, [name]: symbol }),
  };
}
