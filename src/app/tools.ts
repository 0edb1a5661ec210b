import { articlesTool } from '../pages/articles';
import { booksTool } from '../pages/books';
import { budgetTool } from '../pages/budget';
import { calculatorTool } from '../pages/calculator';
import { compassTool } from '../pages/compass';
import { contactsTool } from '../pages/contacts';
import { converterTool } from '../pages/converter';
import { cyclingTool } from '../pages/cycling';
import { filesTool } from '../pages/files';
import { imagesTool } from '../pages/images';
import { journalTool } from '../pages/journal';
import { layersTool } from '../pages/layers';
import { lettersTool } from '../pages/letters';
import { musicTool } from '../pages/music';
import { notesTool } from '../pages/notes';
import { periodTool } from '../pages/period';
import { pomodoroTool } from '../pages/pomodoro';
import { runTool } from '../pages/run';
import { scannerTool } from '../pages/scanner';
import { sunTool } from '../pages/sun';
import { timeTool } from '../pages/time';
import { vaultTool } from '../pages/vault';
import { workoutTool } from '../pages/workout';
import type { ToolDefinition } from '../shared/navigation';

/** In the order of Home. */
export const TOOLS: ToolDefinition[] = [
  scannerTool,
  notesTool,
  journalTool,
  lettersTool,
  contactsTool,
  filesTool,
  imagesTool,
  vaultTool,
  layersTool,
  booksTool,
  articlesTool,
  musicTool,
  budgetTool,
  periodTool,
  workoutTool,
  runTool,
  cyclingTool,
  timeTool,
  pomodoroTool,
  sunTool,
  compassTool,
  calculatorTool,
  converterTool,
];
