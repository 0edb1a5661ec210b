import { filesTool } from '../pages/files';
import { scannerTool } from '../pages/scanner';
import type { ToolDefinition } from '../shared/navigation';

/** In the order of Home. */
export const TOOLS: ToolDefinition[] = [scannerTool, filesTool];
