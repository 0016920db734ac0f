import {
  AmbiguousDatesError,
  applyImport,
  assertFileSize,
  FileError,
  readImportFile,
  type DateOrder,
  type DateOrderQuestion,
  type HabitPlan,
  type ImportFile,
  type UserData,
} from '@habit/core';
import { useEffect, useRef, useState } from 'react';
import { useServices, type PickedFile } from '../../services';
import { useHabitStore } from '../../store';
import { createProgressListener, waitForRepaint } from './repaint';

export type ImportStep =
  | { name: 'start' }
  | { name: 'reading'; fileName: string | null; fraction: number }
  | { name: 'dateOrder'; pickedFile: PickedFile; question: DateOrderQuestion }
  | { name: 'preview'; file: ImportFile }
  | { name: 'refused'; fileName: string | null; error: FileError }
  | { name: 'imported'; habitPlans: readonly HabitPlan[] };

/** On Android, `name` can be a document id such as "msf:1000000033", which means nothing to the user. */
function getDisplayName({ name }: PickedFile): string | null {
  return /\.[a-z]+$/i.test(name) ? name : null;
}

function createRefusedStep(error: unknown, fileName: string | null): ImportStep {
  const fileError =
    error instanceof FileError
      ? error
      : new FileError(
          'We couldn’t open the file',
          'If it is in cloud storage, download it to your phone, then choose it again.',
        );
  return { name: 'refused', fileName, error: fileError };
}

/** The steps from choosing a file to storing its habits. Only `importHabits` changes data. */
export function useImportFlow() {
  const { files, haptics } = useServices();
  const store = useHabitStore();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const readController = useRef<AbortController | null>(null);
  const isPickerOpen = useRef(false);

  useEffect(() => () => readController.current?.abort(), []);

  async function readFile(pickedFile: PickedFile, dateOrder?: DateOrder): Promise<void> {
    readController.current?.abort();
    readController.current = new AbortController();
    const { signal } = readController.current;
    const fileName = getDisplayName(pickedFile);
    const showStep = (nextStep: ImportStep) => {
      if (!signal.aborted) setStep(nextStep);
    };
    const showProgress = (fraction: number) => showStep({ name: 'reading', fileName, fraction });

    try {
      assertFileSize(pickedFile.byteCount);
      showProgress(0);
      await waitForRepaint();
      const file = await readImportFile(await pickedFile.readBytes(), {
        today: store.getState().today,
        dateOrder,
        onProgress: createProgressListener(showProgress, signal),
      });
      showStep({ name: 'preview', file });
    } catch (error) {
      showStep(
        error instanceof AmbiguousDatesError
          ? { name: 'dateOrder', pickedFile, question: error.question }
          : createRefusedStep(error, fileName),
      );
    }
  }

  async function chooseFile(): Promise<void> {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    try {
      const pickedFile = await files.pickFile();
      if (pickedFile !== null) void readFile(pickedFile);
    } catch (error) {
      setStep(createRefusedStep(error, null));
    } finally {
      isPickerOpen.current = false;
    }
  }

  /** @param data - What `habitPlans` were planned against. */
  function importHabits(data: UserData, habitPlans: readonly HabitPlan[]): void {
    // A second tap would otherwise overwrite the undo copy with the imported data.
    if (data !== store.getState().data) return;
    if (!store.replaceData(applyImport(data, habitPlans), 'import')) return;
    haptics.play('success');
    setStep({ name: 'imported', habitPlans });
  }

  function returnToStart(): void {
    readController.current?.abort();
    setStep({ name: 'start' });
  }

  return { step, chooseFile, readFile, importHabits, returnToStart };
}
