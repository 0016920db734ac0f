export { NewHabitScreen as default } from '../../features/habit-editor/new-habit-screen';
