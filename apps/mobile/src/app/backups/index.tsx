export { BackupsScreen as default } from '../../features/backup/backups-screen';
