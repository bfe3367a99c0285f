import { mailSenderContract } from '../../test/contracts/mail-sender';
import { createMailOutbox } from './mail-outbox';

const outbox = createMailOutbox();
mailSenderContract(outbox, outbox.mails);
