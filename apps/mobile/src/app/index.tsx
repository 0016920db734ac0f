import { BoardScreen } from '../features/board/board-screen';
import { PromptLauncher } from '../features/reflection/prompt-launcher';

export default function BoardRoute() {
  return (
    <>
      <BoardScreen />
      <PromptLauncher />
    </>
  );
}
