export { GithubCodeScreen as default } from '../../features/backup/link/github-code-screen';
