import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataType as DataType,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProtoSchema,
  type GraphProto,
  type NodeProto,
  type TensorProto,
} from 'onnx-buf';

const nodeOf = (opType: string, input: string[], output: string, settings: Record<string, number> = {}) =>
  create(NodeProtoSchema, {
    opType,
    input,
    output: [output],
    attribute: Object.entries(settings).map(([name, f]) => ({ name, f, type: AttributeType.FLOAT })),
  });

/** A node with its constant operand set apart. */
interface Step {
  node: NodeProto;
  inputs: string[];
  constant?: TensorProto;
  output: string;
}

function stepsOf({ node: nodes }: GraphProto): Step[] {
  const constants = new Map(nodes.map(({ output, attribute }) => [output[0], attribute[0]?.t]));
  return nodes
    .filter(({ opType }) => opType !== 'Constant')
    .map((node) => ({
      node,
      inputs: node.input.filter((name) => !constants.get(name)),
      constant: node.input.map((name) => constants.get(name)).find(Boolean),
      output: node.output[0] ?? '',
    }));
}

/** The steps from `start` on, if they are these operations and each feeds the next. NaN stands for no single number. */
function chainAt(steps: Step[], start: number, operations: string[]) {
  const chain = steps.slice(start, start + operations.length);
  const input = chain[0]?.inputs[0] ?? '';
  const matches = operations.every(
    (operation, at) =>
      chain[at]?.node.opType === operation && chain[at].inputs.includes(chain[at - 1]?.output ?? input),
  );
  const numbers = chain.map(({ constant }) =>
    constant?.rawData.length === 4 ? Buffer.from(constant.rawData).readFloatLE() : NaN,
  );
  return matches ? { input, output: chain.at(-1)?.output ?? '', numbers } : null;
}

function rewrite(graph: GraphProto) {
  const steps = stepsOf(graph);
  graph.node = graph.node.filter(({ opType }) => opType === 'Constant');
  let [channels, done] = [0n, 0];

  function forEachChannel(value: number): string {
    const name = `streamlined.${graph.initializer.length}`;
    const floatData = Array<number>(Number(channels)).fill(value);
    graph.initializer.push(create(TensorProtoSchema, { name, dims: [channels], dataType: DataType.FLOAT, floatData }));
    return name;
  }

  for (const [at, { node, constant }] of steps.entries()) {
    if (at < done) continue;
    if (node.opType === 'Conv') channels = constant?.dims[0] ?? 0n;
    const affine = chainAt(steps, at, ['Mul', 'Add']);
    const hardSwish = chainAt(steps, at, ['Add', 'Clip', 'Mul', 'Div']);
    if (affine?.numbers.every(Number.isFinite)) {
      const { input, output, numbers } = affine;
      const operands = [...numbers, 0, 1].map(forEachChannel);
      graph.node.push(nodeOf('BatchNormalization', [input, ...operands], output, { epsilon: 1e-12 }));
      done = at + 2;
    } else if (hardSwish?.numbers[0] === 3 && hardSwish.numbers[3] === 6) {
      const { input, output } = hardSwish;
      const gate = `${output}.gate`;
      graph.node.push(nodeOf('HardSigmoid', [input], gate, { alpha: 1 / 6 }), nodeOf('Mul', [input, gate], output));
      done = at + 4;
    } else graph.node.push(node);
  }
}

/**
 * The same network in a form that runs faster. PP-OCR's export follows each convolution with eight steps of bare
 * arithmetic, each a pass over memory. Written as the standard layers that they amount to, the runtime fuses them.
 */
export function streamlined(onnx: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, onnx);
  if (model.graph) rewrite(model.graph);
  return toBinary(ModelProtoSchema, model);
}
