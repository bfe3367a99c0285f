import type { FastifyReply } from 'fastify';
import type { Markup } from '../../src/core/html';
import { sendPage } from '../../src/core/http/page';

const links = {
  '/app/': 'Set Defteri',
  '/dev/mail': 'Mail outbox',
  '/dev/credits': 'Credits',
  '/dev/drive': 'Local Drive',
  '/dev/store': 'Test store',
};

export const sendDevPage = (reply: FastifyReply, title: string, content: Markup): FastifyReply =>
  sendPage(reply, { language: 'en', title, links, content });
