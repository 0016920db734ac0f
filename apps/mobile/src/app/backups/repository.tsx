export { RepositoryScreen as default } from '../../features/backup/link/repository-screen';
