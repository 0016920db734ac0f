export * from './serialize-report';
