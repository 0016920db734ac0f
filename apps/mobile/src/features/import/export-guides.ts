import type { HabitColor } from '@habit/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flame from 'lucide-react-native/icons/flame';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import type { IconComponent } from '../../ui';

export interface ExportGuide {
  sourceName: string;
  fileType: string;
  icon: IconComponent;
  color: HabitColor;
  steps: string[];
}

const CHOOSE_FILE_STEP = 'Save the file to this phone, then choose it below.';

export const EXPORT_GUIDES: ExportGuide[] = [
  {
    sourceName: 'Loop Habit Tracker',
    fileType: 'Zip',
    icon: RotateCcw,
    color: 'blue',
    steps: [
      'In Loop, open Settings.',
      'Tap “Export as CSV”, not “Export full backup”.',
      'Save the zip to this phone, then choose it below. No need to unzip it.',
    ],
  },
  {
    sourceName: 'HabitBull',
    fileType: 'CSV',
    icon: Target,
    color: 'red',
    steps: [
      'In HabitBull, open the menu and find Export.',
      'Export your habits as CSV.',
      CHOOSE_FILE_STEP,
    ],
  },
  {
    sourceName: 'Streaks',
    fileType: 'CSV',
    icon: Flame,
    color: 'orange',
    steps: [
      'In Streaks, open Settings, then Manage Data.',
      'Export as CSV, not as a .streaks backup.',
      CHOOSE_FILE_STEP,
    ],
  },
  {
    sourceName: 'HabitKit',
    fileType: 'JSON',
    icon: LayoutGrid,
    color: 'purple',
    steps: ['In HabitKit, open Settings.', 'Under Import / Export, tap Export.', CHOOSE_FILE_STEP],
  },
  {
    sourceName: 'A spreadsheet',
    fileType: 'CSV',
    icon: FileSpreadsheet,
    color: 'green',
    steps: [
      'Give it a “Date” column and one column for each habit.',
      'Put x, yes or a number on the days you did it, and “rest” on rest days.',
      'Save it as CSV (UTF-8), then choose it below.',
    ],
  },
];
